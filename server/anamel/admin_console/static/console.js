document.addEventListener('click', ({ target }) => {
  target.closest('[data-opens-dialog]')?.nextElementSibling.showModal();
  target.closest('[data-closes-dialog]')?.closest('dialog').close();
});

// A refused dialog reopens with its values and the reason.
const refusedDialog = document.querySelector('dialog[data-refused]');
if (refusedDialog) {
  const notices = document.querySelectorAll('main > .notice.danger');
  refusedDialog.querySelector('h2').after(...notices);
  refusedDialog.showModal();
}

// A double click must not post a refund or a payout twice.
const submittedForms = new Set();
document.addEventListener('submit', (event) => {
  if (event.target.method === 'post' && submittedForms.has(event.target)) {
    event.preventDefault();
  }
  submittedForms.add(event.target);
});
window.addEventListener('pageshow', () => submittedForms.clear());

for (const cell of document.querySelectorAll('td')) {
  const headings = cell.closest('table').querySelectorAll('th');
  cell.dataset.label = headings[cell.cellIndex].textContent;
}
