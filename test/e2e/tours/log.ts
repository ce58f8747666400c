import type { Tour } from './Tour';

export const visitScreens: Tour = async (app, inspectScreen, hasRecords) => {
  await app.tapControls('Log');
  await inspectScreen('list');

  if (!hasRecords) {
    await app.tapControls('All dates');
    await inspectScreen('date-sheet');
    await app.tapControls('Close', 'New entry');
    await inspectScreen('type-sheet');
    await app.tapControls('Close');
    for (const typeLabel of ['Incident', 'Exchange', 'Communication', 'Note']) {
      await app.tapControls('New entry', new RegExp(`^${typeLabel} `));
      await inspectScreen(`new-${typeLabel.toLowerCase()}`);
      await app.tapControls('Back');
    }
    return;
  }

  for (const [name, searchText] of Object.entries({
    exchange: 'traffic',
    communication: 'maybe later',
    note: 'conference',
    incident: 'alvarez',
  })) {
    await app.fillField('Search entries', searchText);
    await app
      .findByRole('button', name === 'incident' ? /^Arrived late/ : new RegExp(searchText, 'i'))
      .first()
      .click();
    await inspectScreen(`${name}-detail`);
    await app.tapControls('Edit');
    await inspectScreen(`edit-${name}`);
    if (name !== 'incident') await app.tapControls('Back', 'Back');
  }
  await app.tapControls('Add a photo or file');
  await inspectScreen('attachment-sheet');
  await app.tapControls('Close', 'Back', /^Open IMG/);
  await inspectScreen('image-viewer');
  await app.tapControls('File details');
  await inspectScreen('file-details');
  await app.tapControls('Close', 'Back', /^Edited/);
  await inspectScreen('prior-version');
  await app.tapControls('Back', 'Delete entry');
  await inspectScreen('delete-dialog');
};
