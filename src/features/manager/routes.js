import { ClosureDetailScreen } from './screens/ClosureDetailScreen';
import { ConsoleScreen } from './screens/ConsoleScreen';
import { NewClosureScreen } from './screens/NewClosureScreen';
import { NewComplexScreen } from './screens/NewComplexScreen';
import { PitchEditorScreen } from './screens/PitchEditorScreen';

export const managerRoutes = {
  Console: ConsoleScreen,
  NewComplex: NewComplexScreen,
  PitchEditor: PitchEditorScreen,
  NewClosure: NewClosureScreen,
  ClosureDetail: ClosureDetailScreen,
};
