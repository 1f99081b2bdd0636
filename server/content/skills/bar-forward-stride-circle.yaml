name: Forward stride circle (mill circle)
japaneseName: 前方もも掛け回転
japaneseReading: ぜんぽうももかけかいてん
taskGroup: forward-leg-circles
position: 4
stage: elementary-5-6
preparatorySkillIds: [bar-forward-single-knee-circle, bar-single-knee-swing, bar-stride-support]
explanation: >-
  In a mill circle your legs turn like the sails of a windmill. Sit in stride support with your
  hands in undergrip, palms facing forwards. Push up tall and take a giant step into the air with
  your front leg. The bar rests against the thigh of your back leg as you tip. Keep both knees
  straight and hold the bar between your thighs all the way round. No knee is hooked, so your grip
  must be firm. Near the top, shift your wrists and squeeze to stop.
keyPoints:
  - text: Sit tall in undergrip with both legs straight.
    keyframe: undergrip
  - text: Lift up and take a giant step forwards.
    keyframe: step out
  - text: Stay long, with the bar between your thighs.
    keyframe: under the bar
  - text: Shift your wrists up and squeeze to stop on top.
    keyframe: turn wrists
feelCues: [Step over a puddle, Legs like windmill sails, Tall all the way down]
commonMistakes:
  - symptom: You dive head first and run out of speed.
    correction: Keep your chin level and let the big step start the turn.
    remedialSkillId: bar-forward-single-knee-circle
  - symptom: The bar slides towards your knee when you are upside down.
    correction: Press it towards your hips with straight arms and close your stride a little.
    remedialSkillId: bar-stride-support
safetyNote: Only your hands hold you here, so use undergrip with thumbs wrapped and have your coach ready to support you.
requiresInstructor: true
quiz:
  - prompt: Which grip does a mill circle need?
    options: [Overgrip, One hand each way, Undergrip]
    correctIndex: 2
    reason: Falling forwards in a stride can peel an overgrip off the bar.
  - prompt: What starts the circle?
    options: [A giant step out, A nod of your head, A bent elbow]
    correctIndex: 0
    reason: The step moves your weight far from the bar, which builds speed.
  - prompt: Where is the bar when you are upside down?
    options: [Behind your front knee, Between your thighs, Across your tummy]
    correctIndex: 1
    reason: Your thighs keep it close without any hook.
  - prompt: What do your knees do on the way round?
    options: [Both stay straight, The front one bends, Both tuck in]
    correctIndex: 0
    reason: Bending the front knee turns it into a knee circle.
  - prompt: How do you stop on top?
    options: [Throw your head backwards, Shift your wrists and squeeze, Open both of your hands]
    correctIndex: 1
    reason: Hands that are on top and tight work like brakes.
