import { getHoursErrorMessage, WEEKDAYS } from '@five-side/functions/domain';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';

const DEFAULT_HOURS = { opensAt: '09:00', closesAt: '23:00' };
const DEFAULT_TEMPLATE = {
  slotDurationMinutes: 60,
  weeklyHours: WEEKDAYS.map(weekday => ({ weekday, ...DEFAULT_HOURS })),
};

// A draft lists closed days too, so that a day that is switched back on keeps its times.
function createDraft({ slotDurationMinutes, weeklyHours }) {
  const days = WEEKDAYS.map(weekday => {
    const hours = weeklyHours.find(entry => entry.weekday === weekday);
    return { ...(hours ?? weeklyHours[0] ?? DEFAULT_HOURS), weekday, isOpen: Boolean(hours) };
  });
  return { slotDurationMinutes, days };
}

function getSlotTemplate({ slotDurationMinutes, days }) {
  const weeklyHours = days.filter(day => day.isOpen).map(({ isOpen, ...hours }) => hours);
  return { slotDurationMinutes, weeklyHours };
}

/** Holds the edits to the complex's `slotTemplate`, and follows the stored one while there are none. */
export function useHoursDraft(complex) {
  const [editedDraft, setEditedDraft] = useState(null);
  const storedDraft = createDraft(complex.slotTemplate ?? DEFAULT_TEMPLATE);
  const draft = editedDraft ?? storedDraft;
  const slotTemplate = getSlotTemplate(draft);
  const days = draft.days.map(day => ({
    ...day,
    errorMessage: day.isOpen ? getHoursErrorMessage(day, slotTemplate.weeklyHours) : null,
  }));

  function updateDays(isAffected, fields) {
    const updatedDays = draft.days.map(day => (isAffected(day) ? { ...day, ...fields } : day));
    setEditedDraft({ ...draft, days: updatedDays });
  }

  return {
    slotTemplate,
    days,
    errorMessage: days.find(day => day.errorMessage)?.errorMessage,
    hasChanges: !isEqual(slotTemplate, getSlotTemplate(storedDraft)),
    setSlotDuration: slotDurationMinutes => setEditedDraft({ ...draft, slotDurationMinutes }),
    updateDay: (weekday, fields) => updateDays(day => day.weekday === weekday, fields),
    copyToAllDays: ({ opensAt, closesAt }) => updateDays(() => true, { opensAt, closesAt }),
    discard: () => setEditedDraft(null),
    // Edits made while the save was in flight are kept.
    markSaved: () => setEditedDraft(current => (current === editedDraft ? null : current)),
  };
}
