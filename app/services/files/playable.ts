export { freshSource as playableSource } from './source';
