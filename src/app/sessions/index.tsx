export { SessionsScreen as default } from '../../screens/sessions/SessionsScreen';
