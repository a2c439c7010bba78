import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderPage } from "../../../test";
import { AttachmentsSection } from "./components/AttachmentsSection";
import { MAX_ATTACHMENT_BYTES } from "./hooks/useAttachmentUploads";

const NAME = "ವರದಿ año.pdf";
const FILE = { uri: "cache/1.pdf", name: NAME, mimeType: "application/pdf", sizeBytes: 2048 };
const ATTACHMENT = {
  id: "a1",
  parentType: "task",
  parentId: "t1",
  name: NAME,
  sizeBytes: 2048,
  mime: "application/pdf",
  uploader: { id: "member-1", name: "Asha Rao" },
  createdAt: "2020-01-06T10:00:00Z",
  canDelete: true,
};

async function renderSection(items = []) {
  const page = await renderPage(() => <AttachmentsSection parentType="task" parentId="t1" />, {
    routes: {
      "GET /tasks/t1/attachments": () => ({ items, nextCursor: null }),
      "DELETE /attachments/a1": () => void items.pop(),
    },
  });
  const { files } = page.services;
  files.pickFile.mockResolvedValue(FILE);
  files.uploadFile.mockImplementation(async () => {
    items.push(ATTACHMENT);
    return { status: 201, body: JSON.stringify(ATTACHMENT) };
  });
  await screen.findByText(items.length > 0 ? NAME : "No files yet");
  return { ...page, files };
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await act(async () => {});
}

/** Makes the upload stop half way, until it is aborted. */
function suspendUpload(files) {
  files.uploadFile.mockImplementation((_url, _uri, { onProgress, signal }) => {
    onProgress(0.5);
    return new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
  });
}

test("a file of exactly 25 MB is uploaded under its name", async () => {
  const { files } = await renderSection();
  files.pickFile.mockResolvedValue({ ...FILE, sizeBytes: MAX_ATTACHMENT_BYTES });

  await pressButton("Add a file");

  expect(await screen.findByText(/2 KB · Asha Rao/)).toBeOnTheScreen();
  expect(files.uploadFile.mock.calls[0][2].fields).toEqual({ name: NAME });
});

test.each([
  [MAX_ATTACHMENT_BYTES + 1, /at most 25 MB/],
  [0, /is empty/],
])("a file of %i bytes is refused before the upload", async (sizeBytes, expectedMessage) => {
  const { files } = await renderSection();
  files.pickFile.mockResolvedValue({ ...FILE, sizeBytes });

  await pressButton("Add a file");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(files.uploadFile).not.toHaveBeenCalled();
});

test("a running upload shows its progress until it is cancelled", async () => {
  const { files } = await renderSection();
  suspendUpload(files);
  await pressButton("Add a file");
  expect(await screen.findByText("1 KB of 2 KB")).toBeOnTheScreen();

  await pressButton(`Cancel uploading ${NAME}`);

  expect(await screen.findByText("No files yet")).toBeOnTheScreen();
  expect(files.uploadFile.mock.calls[0][2].signal.aborted).toBe(true);
});

test("a retry repeats the idempotency key", async () => {
  const { files } = await renderSection();
  files.uploadFile.mockRejectedValueOnce(new Error("The response was lost."));
  await pressButton("Add a file");

  await pressButton(`Retry uploading ${NAME}`);

  await screen.findByText(/2 KB · Asha Rao/);
  const [[firstUrl], [secondUrl]] = files.uploadFile.mock.calls;
  expect(firstUrl).toContain("idempotencyKey=");
  expect(secondUrl).toBe(firstUrl);
});

test("offline, the picker does not open", async () => {
  const { files, setOnline } = await renderSection();
  await setOnline(false);

  await pressButton("Add a file");

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(files.pickFile).not.toHaveBeenCalled();
});

test("pressing a file shares it under its name", async () => {
  const { files } = await renderSection([ATTACHMENT]);

  fireEvent.press(screen.getByText(NAME));
  await act(async () => {});

  expect(files.shareFile).toHaveBeenCalledWith(`temporary/${NAME}`, "application/pdf");
});

test("deleting waits for confirmation", async () => {
  const { api } = await renderSection([ATTACHMENT]);
  await pressButton(`Delete ${NAME}`);
  expect(api.getRequests("DELETE /attachments/a1")).toEqual([]);

  await pressButton("Delete");

  expect(await screen.findByText("No files yet")).toBeOnTheScreen();
});

test("a member who may not delete has no Delete button", async () => {
  await renderSection([{ ...ATTACHMENT, canDelete: false }]);

  expect(screen.queryByRole("button", { name: /Delete/ })).toBeNull();
});
