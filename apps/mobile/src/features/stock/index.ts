export { LocationChooser, type Place } from './LocationChooser';
