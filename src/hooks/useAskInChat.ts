import { useNavigation } from '@react-navigation/native';

/** Opens Chat with the question in its text box, for the user to send or change. */
export function useAskInChat() {
  const navigation = useNavigation();
  return (question: string) =>
    navigation.navigate('Tabs', { screen: 'Chat', params: { question } });
}
