import { launchImageLibraryAsync } from 'expo-image-picker';

/** Lets the member choose a picture, and returns it in Base64. Undefined when they cancel. */
export async function pickPhoto(): Promise<string | undefined> {
  // The system's picker needs no permission, and hands a phone's HEIC pictures over as JPEG.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
    quality: 0.7,
    base64: true,
  });
  return assets?.[0]?.base64 ?? undefined;
}

export function bytesOf(base64: string): ArrayBuffer {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes.buffer;
}

export function jpegAddress(bytes: ArrayBuffer): string {
  const text = Array.from(new Uint8Array(bytes), byte => String.fromCharCode(byte)).join('');
  return `data:image/jpeg;base64,${btoa(text)}`;
}
