import {pressButton} from './userActions';

/** Opens Receipt Scan from the keypad of a new Groceries expense. */
export async function openReceiptScan() {
  await pressButton('Add entry');
  await pressButton('Groceries');
  await pressButton('Scan a receipt');
}

export async function photographReceipt() {
  await openReceiptScan();
  await pressButton('Take photo');
}
