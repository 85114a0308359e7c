import { configure } from '@testing-library/react-native';

// A whole app renders slowly on a busy CI machine.
configure({ asyncUtilTimeout: 10_000 });
