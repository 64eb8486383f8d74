import { createMetroConfig } from '../metro.config.js';

export default createMetroConfig(import.meta.dirname);
