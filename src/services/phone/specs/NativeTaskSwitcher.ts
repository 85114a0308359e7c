import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setHidden(hidden: boolean): void;
}

/** TaskSwitcherModule.kt on Android; null on iOS. */
export default TurboModuleRegistry.get<Spec>('TaskSwitcher');
