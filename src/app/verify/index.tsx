export { VerifyPickerScreen as default } from '../../screens/verify/VerifyPickerScreen';
