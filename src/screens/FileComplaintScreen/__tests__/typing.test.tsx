import { COMPLAINT_TEXT, createCouple } from '@test/factories';
import { fillField, press } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

/** React gives an element a new props object exactly when its parent renders it again. */
function getPropsByElement() {
  const elements = screen.UNSAFE_root.findAll(() => true);
  return new Map(elements.map((element) => [element, element.props]));
}

it('re-renders only the statement field on a keystroke', async () => {
  await renderApp({ user: (await createCouple()).complainant });
  await press('File complaint');
  await fillField('Title', 'The soaking pan');
  await fillField('Your side', COMPLAINT_TEXT);
  await screen.findByRole('button', { name: 'Send and notify Riley', disabled: false });
  const previousProps = getPropsByElement();

  fireEvent.changeText(screen.getByLabelText('Your side'), `${COMPLAINT_TEXT}!`);

  const field = screen.UNSAFE_getByProps({ name: 'statement' });
  const fieldElements = new Set(field.findAll(() => true));
  const renderedElements = [...getPropsByElement()]
    .filter(([element, props]) => previousProps.get(element) !== props)
    .map(([element]) => element);
  expect(renderedElements).not.toHaveLength(0);
  expect(renderedElements.filter((element) => !fieldElements.has(element)).length).toBe(0);
});
