/** Returns the body of `POST /dispatch/confirm` with every box and the label of `order` scanned. */
export function createDispatchBody({ id, boxes, shipment }) {
  return { orderId: id, boxMarks: boxes.map((box) => box.mark), trackingNo: shipment.trackingNo };
}
