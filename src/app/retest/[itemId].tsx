export { RetestScreen as default } from '../../screens/retest/RetestScreen';
