import axios from 'axios';
import { useEffect, useRef } from 'react';

const FRAME_NAME = 'ministry-page';
const FRAME_STYLE = { flex: 1, border: 0, background: 'white' };

/** In the browser, the page is an iframe that a hidden form posts into. It never opens a URL by GET: those are real. */
export function createFakeWebPage() {
  let openPage = null;

  function Page(props) {
    const formRef = useRef(null);
    useEffect(() => formRef.current?.submit(), []);
    useEffect(() => {
      openPage = props;
      return () => {
        openPage = null;
      };
    }, [props]);

    return (
      <>
        <iframe name={FRAME_NAME} title={props.url} style={FRAME_STYLE} />
        {props.fields && (
          <form ref={formRef} method="post" action={props.url} target={FRAME_NAME} hidden>
            {Object.entries(props.fields).map(([name, value]) => (
              <input key={name} type="hidden" name={name} value={value} />
            ))}
          </form>
        )}
      </>
    );
  }

  return {
    Page,
    /** Returns `{ url, fields }` of the open page, or null. */
    getOpenPage: () => openPage,
    failPage: () => openPage.onError(),
    /** Completes the open page of the fake platform with the form `values`, as its user would. */
    submitPage: (values) =>
      axios.post(openPage.url, new URLSearchParams({ ...openPage.fields, ...values, isSubmitted: 'Y' }).toString()),
  };
}
