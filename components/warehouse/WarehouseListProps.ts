/** What the Warehouse tab passes to the list of each of its sections. */
export interface WarehouseListProps {
  search: string;
  /** Undefined selects every location. */
  locationId: string | undefined;
  selectedId: string | undefined;
  onSelect: (id: string) => void;
  onClearSearch: () => void;
}
