export { ComparisonScreen as default } from '../../screens/mapTest/ComparisonScreen';
