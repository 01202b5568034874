import { ComplexDetailScreen } from './screens/ComplexDetailScreen';

export const complexRoutes = { ComplexDetail: ComplexDetailScreen };
