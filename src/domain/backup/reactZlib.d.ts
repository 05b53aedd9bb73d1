// react-zlib-js ships no types. These are the parts of Node's API that the app uses.

declare module 'react-zlib-js' {
  export interface ZlibError extends Error {
    code: string;
  }

  export interface ZlibStream {
    /** chunk must be the library's own Buffer. */
    write(chunk: Uint8Array, onProcessed: () => void): void;
    end(): void;
    on(event: 'data', listener: (chunk: Uint8Array) => void): void;
    on(event: 'end', listener: () => void): void;
    on(event: 'error', listener: (error: ZlibError) => void): void;
    removeListener(event: 'error', listener: (error: ZlibError) => void): void;
  }

  const zlib: {
    createGzip(options: {level: number; memLevel: number}): ZlibStream;
    createGunzip(): ZlibStream;
  };
  export default zlib;
}

declare module 'react-zlib-js/buffer.js' {
  interface ZlibBuffer extends Uint8Array {
    toString(encoding?: 'base64'): string;
  }

  const ZlibBuffer: {
    from(bytes: Uint8Array): ZlibBuffer;
    from(buffer: ArrayBufferLike, offset: number, length: number): ZlibBuffer;
    from(text: string, encoding: 'base64'): ZlibBuffer;
  };
  export default ZlibBuffer;
}
