import { z } from 'zod';

import { failReasonSchema } from '@/domain/deliveries/schemas';
import { channelSchema } from '@/domain/orders/schemas';
import { STANDARD_RETURN_REASONS } from '@/domain/returns/reasons';

/** The limit on a reply's products, suppliers or purchase orders. Totals and CSV files cover all of them. */
export const MAX_REPORT_ROW_COUNT = 100;

const productFields = { productId: z.string(), sku: z.string(), name: z.string() };

const orderFiguresSchema = z.object({
  /** Without cancelled orders. A split order counts once. */
  orderCount: z.int(),
  cancelledCount: z.int(),
  /** Decimal amounts by currency code. */
  values: z.record(z.string(), z.string()),
});
export type OrderFigures = z.infer<typeof orderFiguresSchema>;

export const orderReportSchema = z.object({
  totals: orderFiguresSchema,
  channels: z.array(orderFiguresSchema.extend({ channel: channelSchema })),
  days: z.array(
    orderFiguresSchema.extend({ date: z.string(), countsByChannel: z.record(channelSchema, z.int()) }),
  ),
});
export type OrderReport = z.infer<typeof orderReportSchema>;

/** The inclusive upper limits of the lead time bands. One more band holds the rest. */
export const LEAD_TIME_LIMITS_HOURS = [4, 12, 24, 48, 96] as const;

const dispatchFiguresSchema = z.object({
  dispatchCount: z.int(),
  within24HoursCount: z.int(),
  averageMinutes: z.int().nullable(),
});

export const dispatchTimeReportSchema = z.object({
  totals: dispatchFiguresSchema.extend({
    medianMinutes: z.int().nullable(),
    percentile90Minutes: z.int().nullable(),
    /** Orders of the period that are neither dispatched nor cancelled. */
    waitingCount: z.int(),
  }),
  bands: z.array(z.object({ maxHours: z.int().nullable(), dispatchCount: z.int() })),
  days: z.array(
    dispatchFiguresSchema.extend({
      date: z.string(),
      slowestMinutes: z.int(),
      slowestOrderId: z.string(),
      slowestOrderNumber: z.string(),
    }),
  ),
});
export type DispatchTimeReport = z.infer<typeof dispatchTimeReportSchema>;

const deliveryFiguresSchema = z.object({
  deliveredCount: z.int(),
  failedCount: z.int(),
  firstAttemptCount: z.int(),
  firstAttemptDeliveredCount: z.int(),
  /** Delivered orders that had a due date or a delivery window. */
  promisedCount: z.int(),
  onTimeCount: z.int(),
});
export type DeliveryFigures = z.infer<typeof deliveryFiguresSchema>;

export const deliveryReportSchema = z.object({
  totals: deliveryFiguresSchema,
  failReasons: z.array(z.object({ reason: failReasonSchema, failedCount: z.int() })),
  drivers: z.array(
    deliveryFiguresSchema.extend({ driverId: z.string().nullable(), name: z.string().nullable() }),
  ),
  days: z.array(deliveryFiguresSchema.extend({ date: z.string() })),
});
export type DeliveryReport = z.infer<typeof deliveryReportSchema>;

export const stockValueReportSchema = z.object({
  /** The valuation is for the end of this day: the period's last day, or today if that is earlier. */
  date: z.string(),
  totals: z.object({
    value: z.string(),
    /** The value at the end of the day before the period. */
    openingValue: z.string(),
    inTransitValue: z.string(),
    onHand: z.int(),
    inTransit: z.int(),
    productCount: z.int(),
    uncostedProductCount: z.int(),
    negativeProductCount: z.int(),
  }),
  trend: z.array(z.object({ date: z.string(), value: z.string() })),
  products: z.array(
    z.object({
      ...productFields,
      onHand: z.int(),
      inTransit: z.int(),
      unitCost: z.string().nullable(),
      value: z.string().nullable(),
      inTransitValue: z.string().nullable(),
    }),
  ),
});
export type StockValueReport = z.infer<typeof stockValueReportSchema>;

export const coverBandSchema = z.enum([
  'out_of_stock',
  'under_7_days',
  'under_30_days',
  'under_90_days',
  'from_90_days',
  'no_sales',
]);
export type CoverBand = z.infer<typeof coverBandSchema>;

export const stockCoverReportSchema = z.object({
  date: z.string(),
  totals: z.object({
    medianCoverDays: z.number().nullable(),
    countsByBand: z.record(coverBandSchema, z.int()),
  }),
  products: z.array(
    z.object({
      ...productFields,
      onHand: z.int(),
      qtySold: z.int(),
      /** The days of the period since the product was first stocked. */
      dayCount: z.int(),
      /** Rounded down to one decimal. Null without sales. */
      coverDays: z.number().nullable(),
    }),
  ),
});
export type StockCoverReport = z.infer<typeof stockCoverReportSchema>;

export const returnReasonGroupSchema = z.enum([...STANDARD_RETURN_REASONS, 'Other']);

const returnFiguresSchema = z.object({
  qtyReturned: z.int(),
  qtyDamaged: z.int(),
  qtySold: z.int(),
  qtyByReason: z.record(returnReasonGroupSchema, z.int()),
});

export const returnReportSchema = z.object({
  totals: returnFiguresSchema.extend({ returnCount: z.int(), productCount: z.int() }),
  products: z.array(returnFiguresSchema.extend(productFields)),
});
export type ReturnReport = z.infer<typeof returnReportSchema>;

const fillQuantitiesSchema = z.object({
  qtyOrdered: z.int(),
  /** Received units, up to each line's ordered quantity. */
  qtyFilled: z.int(),
  qtyOnTime: z.int(),
});

const fillFiguresSchema = fillQuantitiesSchema.extend({ orderCount: z.int(), onTimeInFullCount: z.int() });

export const supplierFillReportSchema = z.object({
  totals: fillFiguresSchema.extend({
    supplierCount: z.int(),
    shortOrderCount: z.int(),
    notDueCount: z.int(),
    cancelledCount: z.int(),
  }),
  suppliers: z.array(fillFiguresSchema.extend({ supplier: z.string() })),
  shortOrders: z.array(
    fillQuantitiesSchema.extend({
      id: z.string(),
      number: z.string(),
      supplier: z.string(),
      expectedDate: z.string(),
    }),
  ),
});
export type SupplierFillReport = z.infer<typeof supplierFillReportSchema>;
