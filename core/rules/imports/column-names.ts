const names = (...lists: string[]) => lists.flatMap((list) => list.split('|'));

const person = {
  firstName: names('first name|given name|nombres|الاسم الأول'),
  lastName: names('last name|surname|family name|apellidos|apellido|اسم العائلة'),
};

/**
 * The headers that map themselves: those of Loyverse, Square, Shopify and Odoo, then plain English,
 * Spanish and Arabic words. An earlier name wins, and `*` stands for a store's or a tax's name.
 * Case, accents, spaces, punctuation and the Arabic article do not count.
 */
export const columnNames = {
  items: {
    name: names(
      'name|item name|product name|title|product title|product|item|article|display name',
      'commercial name|trade name',
      'nombre|nombre del producto|nombre del artículo|producto|artículo|título|nombre mostrado',
      'الاسم|اسم الصنف|اسم المنتج|اسم المادة|الاسم التجاري|الصنف|المنتج|المادة',
      'item description|product description|description|descripción|الوصف|البيان',
    ),
    price: names(
      'price|variant price|sales price|selling price|sell price|retail price|unit price',
      'regular price|sale price|list price|public price|retail|rrp|mrp',
      'precio de venta|precio venta|precio|precio unitario|pvp',
      'سعر البيع|السعر|سعر الوحدة|الثمن',
    ),
    sku: names(
      'sku|variant sku|internal reference|default code|item code|product code|stock code|code',
      'item number|item no|part number|reference|ref',
      'referencia interna|referencia|código|código de producto|clave',
      'رمز الصنف|كود الصنف|رقم الصنف|رمز المنتج|كود المنتج|المرجع الداخلي|الرمز|الكود',
    ),
    barcode: names(
      'barcode|variant barcode|gtin|ean|ean13|upc|upc ean|isbn',
      'código de barras|código barras|الباركود|الرمز الشريطي',
    ),
    cost: names(
      'cost|cost per item|default unit cost|unit cost|cost price|standard price|average cost',
      'purchase price|purchase cost|buying price|buy price',
      'coste|costo|precio de compra|precio de coste|precio de costo|costo unitario',
      'التكلفة|سعر التكلفة|سعر الشراء',
    ),
    qty: names(
      'in stock|current quantity*|variant inventory qty|inventory quantity|quantity on hand',
      'qty available|qty on hand|on hand|opening stock|stock on hand|stock quantity|stock qty',
      'stock|quantity|qty|inventory',
      'cantidad real|cantidad a mano|cantidad a la mano|cantidad disponible|cantidad actual*',
      'en inventario|en stock|existencias|existencia|cantidad|inventario',
      'الكمية|الكمية في اليد|الكمية المتاحة|المخزون|في المخزون|الرصيد|الرصيد الافتتاحي',
    ),
    category: names(
      'category|reporting category|categories|pos category|point of sale category|type',
      'product category|department|group',
      'categoría|categoría del tpv|categoría de pdv|categoría de producto|familia|departamento',
      'الفئة|فئة المنتج|التصنيف|القسم|المجموعة',
    ),
    unit: names('unit|unit of measure|uom|unidad de medida|unidad|الوحدة|وحدة القياس'),
    taxRate: names(
      'tax rate|tax|vat|vat rate|gst|customer taxes|sales taxes|tax -*',
      'iva|impuesto|impuestos|impuestos cliente|impuestos de venta|impuesto -*',
      'الضريبة|نسبة الضريبة|ضريبة القيمة المضافة',
    ),
    reorderLevel: names(
      'reorder level|reorder point|low stock|stock alert count*|minimum stock|min stock',
      'stock mínimo|existencias bajas|punto de pedido|حد الطلب|حد إعادة الطلب|الحد الأدنى',
    ),
    targetLevel: names('target level|optimal stock|maximum stock|stock máximo|الحد الأقصى'),
    supplier: names('supplier|default vendor name|vendor|vendors|proveedor|proveedores|المورد'),
    packSize: names('pack size|unidades por caja|حجم العبوة'),
    leadTimeDays: names('lead time days|días de entrega|أيام التوريد'),
    tracked: names(
      'track stock|tracked|track inventory|seguir el inventario|rastrear inventario|تتبع المخزون',
    ),
    priceAtTill: names('price at till|open price|precio abierto|سعر مفتوح'),
    isRaw: names('raw material|is raw|materia prima|مادة خام'),
    archived: names('archived|archivado|مؤرشف'),
    status: names('status|active|estado|activo|الحالة|نشط'),
    itemType: names('product type|item type|tipo de producto|نوع المنتج'),
    defaultPrice: names('default price|precio por defecto|السعر الافتراضي'),
    variant: names('variation name|variant name|variant|variation|variante|nombre de la variante'),
    option1: names('option 1 value|option value 1|opción 1 valor|size|talla|المقاس'),
    option2: names('option 2 value|option value 2|opción 2 valor|colour|color|اللون'),
    option3: names('option 3 value|option value 3|opción 3 valor'),
    handle: names('handle|url handle'),
    fileId: names('token|external id|variant id|item id|product id|id|id externo|المعرف'),
  },
  customers: {
    name: names(
      'name|customer name|full name|customer|client name|client|display name|complete name',
      'nombre|nombre del cliente|nombre completo|cliente|الاسم|اسم العميل|اسم الزبون|العميل|الزبون',
    ),
    phone: names(
      'phone|phone number|mobile|mobile number|mobile phone|telephone|tel|cell|whatsapp',
      'teléfono|móvil|celular|الهاتف|رقم الهاتف|الجوال|رقم الجوال|الموبايل|التليفون',
    ),
    debt: names(
      'opening debt|opening balance|debt|balance|amount due|balance due|total due|outstanding',
      'total receivable|owed|owes|amount owed|deuda|saldo|saldo inicial|saldo pendiente',
      'الدين|المديونية|الرصيد|الرصيد الافتتاحي|المبلغ المستحق',
    ),
    dueDate: names('due date|due on|vencimiento|fecha de vencimiento|تاريخ الاستحقاق'),
    ...person,
    company: names('company name|company|default address company|empresa|الشركة'),
    fileId: names(
      'customer id|square customer id|external id|id|customer code|code',
      'id del cliente|código|رقم العميل|كود العميل',
    ),
  },
  employees: {
    name: names(
      'name|employee name|full name|employee|staff name',
      'nombre|nombre del empleado|nombre completo|empleado|الاسم|اسم الموظف|الموظف',
    ),
    salary: names(
      'salary|monthly salary|basic salary|gross salary|wage|pay',
      'salario|salario mensual|sueldo|الراتب|الراتب الشهري|الراتب الأساسي|المرتب|الأجر',
    ),
    jobTitle: names(
      'job title|job position|position|job|designation|role',
      'puesto|puesto de trabajo|cargo|الوظيفة|المسمى الوظيفي',
    ),
    branch: names('branch|store|sucursal|tienda|الفرع'),
    hireDate: names(
      'hire date|hired|hired on|start date|date of joining|joining date',
      'fecha de alta|fecha de ingreso|fecha de contratación|تاريخ التعيين|تاريخ الالتحاق',
    ),
    leaveDate: names('leave date|last day|end date|departure date|fecha de baja|تاريخ ترك العمل'),
    status: names('status|active|estado|activo|الحالة|نشط'),
    ...person,
    fileId: names(
      'employee id|employee number|employee no|staff id|external id|id|code',
      'número de empleado|código|الرقم الوظيفي|رقم الموظف',
    ),
  },
};

export const importKinds = ['items', 'customers', 'employees'] as const;
export type ImportKind = (typeof importKinds)[number];
export type ImportField = { [Kind in ImportKind]: keyof (typeof columnNames)[Kind] }[ImportKind];

export const fieldsOf = (kind: ImportKind) => Object.keys(columnNames[kind]) as ImportField[];
