export { MapTestScreen as default } from '../../screens/mapTest/MapTestScreen';
