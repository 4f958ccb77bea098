export { CaptureSummaryScreen as default } from '../../screens/capture/CaptureSummaryScreen';
