import { PRODUCT_NAME } from '@romp/shared'

document.title = `${PRODUCT_NAME} console`
