import {
  type HolidayEntry,
  MAX_CALENDAR_SIZE_BYTES,
  previewHolidayImportContract,
} from '@larkshift/domain/holidays/contracts';
import { isDateCovered } from '@larkshift/domain/holidays/isDateCovered';
import { getDateMonth } from '@larkshift/domain/time/calendarDates';
import { ViolationError } from '@larkshift/domain/violations/violation';
import { useState } from 'react';

import type { LocalFile } from '@/ports/files';
import { callFunction } from '@/services/callFunction';

import { useHolidays } from '../company/useCompanyRecords';
import { showError } from '../feedback/outcomeFeedback';
import { useServerMutation } from '../queries/useServerMutation';
import { useDependencies } from '../useDependencies';

/** Some Android file providers report an .ics file as binary data. */
const CALENDAR_MIME_TYPES = ['text/calendar', 'application/ics', 'application/octet-stream'];

export interface ImportedDay extends HolidayEntry {
  status: 'selected' | 'unselected' | 'alreadyAdded' | 'monthClosed';
}

interface HolidayImport {
  year: number;
  changeYear: (year: number) => void;
  fileName: string | null;
  pickFile: () => void;
  preview: { isPending: boolean; error: unknown };
  days: ImportedDay[];
  toggleDay: (date: string) => void;
}

export function useHolidayImport(initialYear: number, centerId: string | null): HolidayImport {
  const { filePicker, localFiles } = useDependencies();
  const [year, setYear] = useState(initialYear);
  const [file, setFile] = useState<LocalFile | null>(null);
  const [unselectedDates, setUnselectedDates] = useState<string[]>([]);
  const { data: storedHolidays = [] } = useHolidays(year);

  const preview = useServerMutation(async (backend, input: { file: LocalFile; year: number }) => {
    if (input.file.sizeBytes > MAX_CALENDAR_SIZE_BYTES) {
      throw new ViolationError('calendar_too_large');
    }
    const base64 = await localFiles.readBase64(input.file);
    return callFunction(backend, previewHolidayImportContract, { base64, year: input.year });
  });

  const pickFile = async (): Promise<void> => {
    const options = { mimeTypes: CALENDAR_MIME_TYPES, multiple: false };
    const [pickedFile] = await filePicker.pickFiles(options);
    if (!pickedFile) return;
    setFile(pickedFile);
    setUnselectedDates([]);
    preview.mutate({ file: pickedFile, year });
  };

  const getStatus = (date: string): ImportedDay['status'] => {
    if (isDateCovered(storedHolidays, date, centerId)) return 'alreadyAdded';
    if (preview.data?.closedMonths.includes(getDateMonth(date))) return 'monthClosed';
    return unselectedDates.includes(date) ? 'unselected' : 'selected';
  };

  return {
    year,
    changeYear: (newYear) => {
      setYear(newYear);
      if (file) preview.mutate({ file, year: newYear });
    },
    fileName: file?.name ?? null,
    pickFile: () => void pickFile().catch(showError),
    preview,
    days: (preview.data?.holidays ?? []).map((day) => ({ ...day, status: getStatus(day.date) })),
    toggleDay: (date) =>
      setUnselectedDates((dates) =>
        dates.includes(date) ? dates.filter((other) => other !== date) : [...dates, date],
      ),
  };
}
