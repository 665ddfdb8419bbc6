export default /* sql */ `
-- Earlier releases squashed faxes and drew boxes in vertical text. These pages are drawn again, and the sweep removes their objects.
delete from previews using file_versions
where file_versions.id = previews.version_id and file_versions.mime in ('image/tiff', 'application/pdf');
`
