export function prepareQrDecoder(): void {
  // iOS and Android decode QR codes natively.
}
