import { addDays, getWeekday, type CalendarDate } from '@tidemark/core';
import { calendarDateSchema } from '@tidemark/core/schemas';
import { z } from 'zod';
import { ignoreNotFound } from '../errors';
import { parseJson } from '../parsing/body';
import { THURSDAY } from '../parsing/weeks';
import type { ReadContext } from '../source.types';
import { getFileUrl } from './publisher';

const metadataSchema = z.object({ publication_date: calendarDateSchema });

/** From the dataset's metadata. Without that file, the latest Thursday. */
export const readReleaseDate = async (
  { download, today }: Pick<ReadContext, 'download' | 'today'>,
  repository: string,
): Promise<CalendarDate> => {
  const body = await download(getFileUrl(repository, 'Metadaten/zenodo.json'), {
    unconditional: true,
  }).catch(ignoreNotFound);
  if (!body) {
    const daysSinceThursday = (getWeekday(today) - THURSDAY + 7) % 7;
    return addDays(today, -daysSinceThursday);
  }
  return (await parseJson(body, metadataSchema)).publication_date;
};
