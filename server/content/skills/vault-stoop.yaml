name: Stoop vault
japaneseName: 屈身跳び
japaneseReading: くっしんとび
taskGroup: counter-rotation-vaults
position: 3
stage: elementary-5-6
preparatorySkillIds: [vault-squat]
explanation: >-
  This is a squat vault with straight knees. Long legs need much more room, so everything has to
  go higher. Hit the board hard and let your hips rise well above your shoulders. Push the box
  away with all your strength and fold in the middle, like a book closing. This shape is called a
  pike. Your legs swing over the box, straight and squeezed together. Once your feet are past,
  open the book again so that you are upright for the landing.
keyPoints:
  - text: Let your hips fly up above your shoulders.
    keyframe: hips high
  - text: Shove the box away as you start to fold.
    keyframe: push
  - text: Swing straight legs over, squeezed together.
    keyframe: pike
  - text: Open your hips once your feet are past.
    keyframe: hips open
  - text: Bend your knees as you meet the mat.
    keyframe: soft landing
feelCues: ['Shut the book, open the book', Lifted by my belt, 'Long legs, big push']
commonMistakes:
  - symptom: Your knees bend as they cross the box.
    correction: Send your hips higher before you fold, so that straight legs fit.
    remedialSkillId: vault-squat
  - symptom: You land still folded and stumble forward.
    correction: Push off sooner, and lift your chest as soon as your toes are clear.
    remedialSkillId: vault-squat-on-to-platform
safetyNote: >-
  Try this only when your squat vault clears the box easily, with your coach ready to catch. If
  you feel too low, tuck your knees.
requiresInstructor: true
quiz:
  - prompt: What is different from a squat vault?
    options: [Your legs open wide, Your knees stay straight, You take off from one foot]
    correctIndex: 1
    reason: You fold only at the hips in a stoop.
  - prompt: Why must your hips go so high?
    options: [To fit long legs over, To reach a handstand, To slow down your flight]
    correctIndex: 0
    reason: Straight legs hang much lower than tucked ones.
  - prompt: What is the folded shape called?
    options: [An arch, A tuck, A pike]
    correctIndex: 2
    reason: A pike has bent hips and straight knees.
  - prompt: When do you open your hips?
    options: [Once your feet are past the box, As your hands touch, After you have landed]
    correctIndex: 0
    reason: Opening in the air stands you up in time.
  - prompt: You feel too low over the box. What is safest?
    options: [Hold on to the box, Duck your head and roll, Tuck your knees]
    correctIndex: 2
    reason: Tucked legs can still clear the top.
