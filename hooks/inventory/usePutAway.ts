import { attemptAsync } from 'es-toolkit';
import { useState } from 'react';

import { cleanScanText, type Scan } from '@/domain/barcodes/scan';
import type { AssignBin } from '@/domain/inventory/binEndpoints';
import { findStockLevel } from '@/domain/inventory/stockChanges';
import { createId } from '@/lib/createId';
import { createUnknownCodeResult } from '@/lib/scanner/scanResults';
import type { ScanResult } from '@/lib/scanner/types';
import { lookUpProduct } from '@/store/productLookup';

import { useAssignBin, useBinResolver } from './useBins';

const MAX_LISTED_ASSIGNMENT_COUNT = 20;

export interface BinAssignment extends AssignBin {
  id: string;
  /** The product's name, or the unmatched code. */
  name: string;
  previousBinCode: string | null;
}

interface PutAway {
  binCode: string | null;
  /** The latest assignment of each product, newest first. */
  assignments: BinAssignment[];
  selectBin: (binCode: string) => ScanResult;
  handleScan: (scan: Scan) => Promise<ScanResult>;
  undoAssignment: (assignment: BinAssignment) => Promise<void>;
}

/** Queues the selected bin for each scanned product. */
export function usePutAway(locationId: string, onAddCode: (scan: Scan) => void): PutAway {
  const assignBin = useAssignBin();
  const resolveBin = useBinResolver();
  const [binCode, setBinCode] = useState<string | null>(null);
  const [assignments, setAssignments] = useState<BinAssignment[]>([]);

  async function saveAssignment(
    body: AssignBin,
    name: string,
    previousBinCode: string | null,
  ): Promise<ScanResult> {
    if (!(await assignBin(body, name))) return { outcome: 'mismatch', message: 'Not saved. Scan it again.' };
    const assignment = { ...body, id: createId(), name, previousBinCode };
    setAssignments((items) =>
      [assignment, ...items.filter((item) => !item.productId || item.productId !== body.productId)].slice(
        0,
        MAX_LISTED_ASSIGNMENT_COUNT,
      ),
    );
    return { outcome: 'match', title: `Now in bin ${body.binCode}`, message: name };
  }

  async function handleScan(scan: Scan): Promise<ScanResult> {
    if (!locationId) return { outcome: 'mismatch', message: 'Choose a location first' };
    if (!binCode) return { outcome: 'mismatch', message: 'Scan the bin label first, or type the bin above' };
    const [lookupError, match] = await attemptAsync(() => lookUpProduct(scan));
    if (lookupError)
      return saveAssignment({ locationId, binCode, unresolvedScan: scan }, cleanScanText(scan.text), null);
    if (!match) return createUnknownCodeResult(scan, () => onAddCode(scan));
    const { id: productId, name } = match.product;
    const currentBinCode = resolveBin(
      productId,
      locationId,
      findStockLevel(match.product, locationId)?.binCode,
    );
    if (currentBinCode === binCode)
      return { outcome: 'duplicate', title: `Already in bin ${binCode}`, message: name };
    return saveAssignment({ locationId, binCode, productId }, name, currentBinCode);
  }

  function selectBin(selectedBinCode: string): ScanResult {
    setBinCode(selectedBinCode);
    return {
      outcome: 'match',
      title: `Bin ${selectedBinCode}`,
      message: 'Scan each product that is kept in it',
    };
  }

  async function undoAssignment(assignment: BinAssignment): Promise<void> {
    const { id, productId, name, previousBinCode } = assignment;
    if (await assignBin({ locationId: assignment.locationId, productId, binCode: previousBinCode }, name))
      setAssignments((items) => items.filter((item) => item.id !== id));
  }

  return { binCode, assignments, selectBin, handleScan, undoAssignment };
}
