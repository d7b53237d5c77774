export function onRowWrittenElsewhere(key: () => string, handle: (text: string) => void) {
  window.addEventListener('storage', (event) => {
    if (event.key === key()) handle(event.newValue ?? '{}');
  });
}
