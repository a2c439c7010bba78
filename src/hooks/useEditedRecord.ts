import { useState } from "react";

import { isUnavailableError } from "../shared/api/errors";
import type { QueryResult } from "../shared/components";

/**
 * Returns the record of an editor, which outlasts a cache reset until a 403 or 404. A demotion
 * resets the cache, and showing the loading state would unmount the form with its input.
 */
export function useEditedRecord<Data extends { id: string }>(
  id: string | undefined,
  { currentData, error }: QueryResult<Data>,
): Data | undefined {
  const [lastRecord, setLastRecord] = useState(currentData);
  const retainedRecord = lastRecord?.id === id ? lastRecord : undefined;
  const record = isUnavailableError(error) ? undefined : (currentData ?? retainedRecord);
  if (record !== lastRecord) setLastRecord(record);
  return record;
}
