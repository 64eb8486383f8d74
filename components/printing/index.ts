export { PrintHandoverButton } from './PrintHandoverButton';
export { PrintManifestButton } from './PrintManifestButton';
