export { ReportScreen as default } from '../../screens/sessions/ReportScreen';
