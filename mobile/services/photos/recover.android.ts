export { recoverPhotos } from './capture';
