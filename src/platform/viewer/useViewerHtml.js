import { useEffect, useEffectEvent, useState } from 'react';

/** Returns the result of `readHtml`, or null while it loads. A failure goes to `onError`. */
export function useViewerHtml(readHtml, onError) {
  const [html, setHtml] = useState(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    readHtml().then(setHtml, (error) => handleError(error));
  }, [readHtml]);

  return html;
}
