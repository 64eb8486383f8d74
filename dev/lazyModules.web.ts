// Metro's dev server builds a separate bundle for each `import()` at its first call, which blocks that feature
// for seconds. A static import puts the module in the initial bundle instead.
import '@/components/map/leaflet/LeafletMap';
import '@/components/planner/PlannerScreen';
import '@/components/reports/chart/StackedBars';
import '@/domain/barcodes/parseBarcode';
