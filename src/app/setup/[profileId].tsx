export { ProfileScreen as default } from '../../screens/setup/ProfileScreen';
