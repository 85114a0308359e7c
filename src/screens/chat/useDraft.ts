import { useNavigation, useRoute } from '@react-navigation/native';
import type { NavigationProp, RouteProp } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { TabRoutes } from '../../navigation/routes';
import type { InputSource } from './messages';

interface Draft {
  text: string;
  source: InputSource;
  /** False while the box holds nothing that the user typed or said. */
  isOwn: boolean;
}

const EMPTY: Draft = { text: '', source: 'chat', isOwn: false };

const adding = (words: string, { text, isOwn }: Draft) =>
  isOwn ? `${text.trimEnd()}\n${words}` : words;

/** What is in the text box: typed, spoken, or brought along from another screen. */
export function useDraft() {
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Chat'>>();
  const question = useRoute<RouteProp<TabRoutes, 'Chat'>>().params?.question;
  const [{ text, source }, setDraft] = useState(EMPTY);

  useEffect(() => {
    if (question) {
      setDraft(draft => ({ ...draft, text: adding(question, draft) }));
      navigation.setParams({ question: undefined });
    }
  }, [question, navigation]);

  return {
    text,
    source,
    type: (typed: string) =>
      setDraft(draft =>
        typed.trim() ? { ...draft, text: typed, isOwn: true } : { ...EMPTY, text: typed },
      ),
    addTranscript: (transcript: string) =>
      setDraft(draft => ({ text: adding(transcript, draft), source: 'voice', isOwn: true })),
    clear: () => setDraft(EMPTY),
  };
}
