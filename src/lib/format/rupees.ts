import { CRORE, LAKH } from '../limits';

const MINUS_SIGN = '−';

/** Groups the last three digits, then pairs. Hermes' `Intl` varies by OS version and is slow. */
function groupDigits(digits: string): string {
  return digits.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

function getNegativeSign(amount: number): string {
  return Math.round(amount) < 0 ? MINUS_SIGN : '';
}

/** 1234567 → "₹12,34,567". */
export function formatRupees(amount: number): string {
  return `${getNegativeSign(amount)}₹${groupDigits(String(Math.abs(Math.round(amount))))}`;
}

/** "₹1.23 Cr" from one crore, "₹45.6 L" from one lakh, the full amount below that. */
export function formatRupeesShort(amount: number): string {
  const magnitude = Math.abs(Math.round(amount));
  if (magnitude < LAKH) return formatRupees(amount);

  const sign = getNegativeSign(amount);
  if (magnitude < CRORE) {
    // The cap keeps an amount below one crore from reading as "₹100.0 L".
    const lakhTenths = Math.min(999, Math.round(magnitude / (LAKH / 10)));
    return `${sign}₹${(lakhTenths / 10).toFixed(1)} L`;
  }
  const croreHundredths = Math.round(magnitude / (CRORE / 100));
  return `${sign}₹${(croreHundredths / 100).toFixed(2).replace(/^\d+/, groupDigits)} Cr`;
}

/** The short form without trailing zeros, for axes and milestones: "₹10 L", "₹1.5 Cr". */
export function formatRupeesLabel(amount: number): string {
  return formatRupeesShort(amount).replace(/\.?0+ /, ' ');
}

/** A difference with its sign: "+₹71,200", "−₹1.9 L". */
export function formatRupeesChange(amount: number, formatAmount = formatRupees): string {
  return Math.round(amount) > 0 ? `+${formatAmount(amount)}` : formatAmount(amount);
}

/** "₹11.6 L" → "₹11.6 lakh", for screen readers, which would say "litres". */
export function spellOutUnits(text: string): string {
  return text.replace(/(₹[\d,.]+) L\b/g, '$1 lakh').replace(/(₹[\d,.]+) Cr\b/g, '$1 crore');
}
