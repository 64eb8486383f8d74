import { binEndpoints } from '@/domain/inventory/binEndpoints';
import { inventoryEndpoints } from '@/domain/inventory/endpoints';
import { transferEndpoints } from '@/domain/inventory/transferEndpoints';
import { assertPermission } from '@/server/http/authorization';
import { defineCommand } from '@/server/http/command';
import { defineRoute } from '@/server/http/route';

import { linkBarcode, unlinkBarcode } from './barcodes';
import { assignBin, listBins } from './bins';
import { createCount } from './counts';
import { getStockDocument } from './documentQueries';
import { postAdjustment, postCounterSale } from './documents';
import { getProductImage, setProductImage } from './images';
import { getIncomingStock } from './incomingQueries';
import { listInventory } from './listQueries';
import { listMovements } from './movementQueries';
import { getPackedStock } from './packedQueries';
import { renderProductLabels, renderTransferNote } from './printing';
import { createProduct, setProductArchived, updateProduct } from './products';
import { getProduct, lookUpProduct } from './queries';
import { updateStockSettings } from './stockSettings';
import { getTransfer, listTransfers } from './transferQueries';
import { cancelTransfer, receiveTransfer, sendTransfer } from './transfers';

const productRoutes = [
  defineRoute(inventoryEndpoints.listInventory, ({ db }, { query }) => listInventory(db, query)),
  defineRoute(inventoryEndpoints.getProduct, ({ db }, { params }) => getProduct(db, params.id)),
  defineRoute(inventoryEndpoints.lookUpProduct, ({ db }, { query }) =>
    lookUpProduct(db, { text: query.code, symbology: query.symbology }),
  ),
  defineCommand(inventoryEndpoints.createProduct, (tx, { body }) => createProduct(tx, body)),
  defineCommand(inventoryEndpoints.updateProduct, (tx, { params, body }) =>
    updateProduct(tx, params.id, body),
  ),
  defineCommand(inventoryEndpoints.archiveProduct, (tx, { params }) =>
    setProductArchived(tx, params.id, true),
  ),
  defineCommand(inventoryEndpoints.restoreProduct, (tx, { params }) =>
    setProductArchived(tx, params.id, false),
  ),
  defineCommand(inventoryEndpoints.updateStockSettings, (tx, { params, body }) => {
    if (body.reorderPoint !== undefined) assertPermission(tx.actor, 'products.manage');
    if (body.binCode !== undefined) assertPermission(tx.actor, 'warehouse.operate');
    return updateStockSettings(tx, { productId: params.id, locationId: params.locationId }, body);
  }),
  defineCommand(inventoryEndpoints.linkBarcode, (tx, { params, body }) => linkBarcode(tx, params.id, body)),
  defineCommand(inventoryEndpoints.unlinkBarcode, (tx, { params, body }) =>
    unlinkBarcode(tx, params.id, body.code),
  ),
  defineRoute(inventoryEndpoints.getProductImage, ({ db }, { params }) => getProductImage(db, params.id)),
  defineCommand(inventoryEndpoints.setProductImage, (tx, { params, file }) =>
    setProductImage(tx, params.id, file.bytes),
  ),
  defineCommand(inventoryEndpoints.deleteProductImage, (tx, { params }) =>
    setProductImage(tx, params.id, null),
  ),
  defineRoute(inventoryEndpoints.renderProductLabels, (context, { body }) =>
    renderProductLabels(context, body),
  ),
];

const stockRoutes = [
  defineRoute(inventoryEndpoints.getIncomingStock, async ({ db }, { params }) => ({
    items: await getIncomingStock(db, params.id),
  })),
  defineRoute(inventoryEndpoints.listMovements, ({ db }, { params, query }) =>
    listMovements(db, params.id, query),
  ),
  defineRoute(inventoryEndpoints.getPackedStock, ({ db }, { query }) => getPackedStock(db, query.locationId)),
  defineRoute(binEndpoints.listBins, ({ db }, { query }) => listBins(db, query)),
  defineCommand(binEndpoints.assignBin, (tx, { body }) => assignBin(tx, body)),
  defineCommand(inventoryEndpoints.createCount, (tx, { body }) => createCount(tx, body)),
  defineCommand(inventoryEndpoints.createAdjustment, (tx, { body }) => postAdjustment(tx, body)),
  defineCommand(inventoryEndpoints.createCounterSale, (tx, { body }) => postCounterSale(tx, body)),
  defineRoute(inventoryEndpoints.getStockDocument, ({ db }, { params }) => getStockDocument(db, params.id)),
];

const transferRoutes = [
  defineRoute(transferEndpoints.listTransfers, ({ db }, { query }) => listTransfers(db, query)),
  defineRoute(transferEndpoints.getTransfer, ({ db }, { params }) => getTransfer(db, params.id)),
  defineRoute(transferEndpoints.renderTransferNote, (context, { params }) =>
    renderTransferNote(context, params.id),
  ),
  defineCommand(transferEndpoints.sendTransfer, (tx, { body }) => sendTransfer(tx, body)),
  defineCommand(
    transferEndpoints.receiveTransfer,
    (tx, { params, body }) => receiveTransfer(tx, params.id, body),
    {
      findRejectionSubject: async (db, { params, body }) => {
        // A write-off alone records no goods.
        if (body.lines.length === 0) return null;
        const { id, number } = await getTransfer(db, params.id);
        return { entityType: 'transfer', id, number };
      },
    },
  ),
  defineCommand(transferEndpoints.cancelTransfer, (tx, { params }) => cancelTransfer(tx, params.id)),
];

export const inventoryRoutes = [...productRoutes, ...stockRoutes, ...transferRoutes];
