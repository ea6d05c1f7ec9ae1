import { useEffect, useState } from 'react';

import { useServices } from './servicesContext';

/** The URI of a file in the document directory. Null while it is looked up, or if it is missing. */
export function useDocumentUri(path: string): string | null {
  const { documents } = useServices().files;
  const [lookup, setLookup] = useState<{ path: string; uri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    documents.findUri(path).then(
      (uri) => isCurrent && setLookup({ path, uri }),
      () => isCurrent && setLookup({ path, uri: null }),
    );
    return () => {
      isCurrent = false;
    };
  }, [documents, path]);

  return lookup?.path === path ? lookup.uri : null;
}
