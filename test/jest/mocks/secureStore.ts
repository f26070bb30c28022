const valuesByKey = new Map<string, string>();

export function getItemAsync(key: string): Promise<string | null> {
  return Promise.resolve(valuesByKey.get(key) ?? null);
}

export function setItemAsync(key: string, value: string): Promise<void> {
  valuesByKey.set(key, value);
  return Promise.resolve();
}

export function deleteItemAsync(key: string): Promise<void> {
  valuesByKey.delete(key);
  return Promise.resolve();
}

export function clearSecureStore(): void {
  valuesByKey.clear();
}
