// Hermes has these web APIs, but React Native's types do not declare them.

declare class TextEncoder {
  encode(text: string): Uint8Array;
}

declare class TextDecoder {
  decode(bytes?: Uint8Array, options?: {stream: boolean}): string;
}
