export { useExportAction, useImportAction } from './fileActions';
export { OrderFileMenu } from './OrderFileMenu';
