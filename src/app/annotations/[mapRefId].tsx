export { AnnotationsScreen as default } from '../../screens/annotations/AnnotationsScreen';
