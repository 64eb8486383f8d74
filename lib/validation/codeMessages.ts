/** Field messages by a refinement's `params.code` or a server field error's `code`, in alphabetical order. */
export const messagesByIssueCode: Record<string, string> = {
  duplicate_product: 'Each product can be listed only once',
  duplicate_value: 'Already in use',
  invalid_value: 'Check this value',
  not_carrier_label: "That isn't a carrier's tracking number",
  product_archived: 'This product is archived',
  required: 'Required',
  unknown_reference: 'This no longer exists. Choose another',
};
