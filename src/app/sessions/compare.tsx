export { ComparisonScreen as default } from '../../screens/retest/ComparisonScreen';
