export { ReceiveTransferScreen } from './ReceiveTransferScreen';
export { SendTransferScreen } from './SendTransferScreen';
export { TransferListScreen } from './TransferListScreen';
export { TransferScreen } from './TransferScreen';
