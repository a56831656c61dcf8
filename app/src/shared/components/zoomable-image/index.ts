export { ZoomableImage } from './zoomable-image.component';
