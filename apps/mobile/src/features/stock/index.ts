export { LocationChooser } from './LocationChooser';
