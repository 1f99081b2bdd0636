name: Straight jump off the box
japaneseName: 跳び下り
japaneseReading: とびおり
taskGroup: vault-drills
position: 6
stage: elementary-1-2
preparatorySkillIds: [vault-squat-on]
explanation: >-
  Every vault ends with a landing, and this is where you practise it. Stand up near the end of the
  box and get your balance. Bend your knees, swing your arms and jump upwards, stretching as long
  as a pencil. Meet the mat with the front of your feet, then let your heels sink and your knees
  bend. Reach your arms forward to stop any wobble. Can you freeze there while you count to three?
keyPoints:
  - text: Stand still near the end of the box.
    keyframe: stand
  - text: Swing your arms and jump up, not far.
    keyframe: take-off
  - text: Make a pencil shape in the air.
    keyframe: stretch
  - text: Freeze with bent knees and arms in front.
    keyframe: soft landing
feelCues: ['Tall, then small', 'Toes, heels, freeze', Sitting on a motorbike]
safetyNote: >-
  Your coach chooses the height. Jump only onto an empty mat, and keep your knees pointing over
  your toes.
requiresInstructor: true
quiz:
  - prompt: Which way do you jump?
    options: [As far as you can, Sideways, Upwards]
    correctIndex: 2
    reason: Going up gives you time to get ready for the mat.
  - prompt: What meets the mat first?
    options: [The front of your feet, The back of your heels, Your hands]
    correctIndex: 0
    reason: Your ankles then soften the drop before your knees do.
  - prompt: Where do your arms go as you land?
    options: [Behind your back, Out in front, On the mat]
    correctIndex: 1
    reason: Reaching forward balances your bottom as it goes back.
