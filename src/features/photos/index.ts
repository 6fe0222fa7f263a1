export { PhotoCollage } from './PhotoCollage';
export { PhotoOrderSheet } from './PhotoOrderSheet';
export { PhotoTiles } from './PhotoTiles';
