export { ModalLayer as OverlayLayer } from './ModalLayer';
