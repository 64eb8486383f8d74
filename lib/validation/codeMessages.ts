/** Field messages by a refinement's `params.code` or a server field error's `code`, in alphabetical order. */
export const messagesByIssueCode: Record<string, string> = {
  credentials_required: 'Enter the key or password again for a different site',
  duplicate_product: 'Each product can be listed only once',
  duplicate_value: 'Already in use',
  empty_order_part: 'Move at least one item, and leave at least one',
  end_before_start: 'Enter a time after the start',
  invalid_connection_code: 'Use only letters, digits and hyphens',
  invalid_url: 'Enter the whole address, starting with https://',
  invalid_value: 'Check this value',
  not_carrier_label: "That isn't a carrier's tracking number",
  product_archived: 'This product is archived',
  qty_exceeds_ordered: 'That is more than was ordered',
  required: 'Required',
  signature_required: 'Ask the recipient to sign',
  unknown_reference: 'This no longer exists. Choose another',
};
